import { camera } from './camera';
import { chip } from './chip';
import { common } from './common';
import { cover } from './cover';
import { home } from './home';
import { selfie } from './selfie';
import { settings } from './settings';
import { validations } from './validations';
import { verify } from './verify';

export const english = { camera, chip, common, cover, home, selfie, settings, validations, verify };
