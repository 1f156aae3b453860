import { CoverCaptureScreen } from '../../screens/cover/CoverCaptureScreen';
import { CoverCropScreen } from '../../screens/cover/CoverCropScreen';
import { CoverEditorScreen } from '../../screens/cover/CoverEditorScreen';
import { CoverPreviewScreen } from '../../screens/cover/CoverPreviewScreen';
import { CoverResultScreen } from '../../screens/cover/CoverResultScreen';
import type { SideName } from '../../services/redaction/region';
import type { ScreenMap } from '../screenMap';

export type CoverParamList = {
  CoverCapture: { sideName: SideName };
  CoverCrop: undefined;
  CoverEditor: undefined;
  CoverPreview: undefined;
  CoverResult: undefined;
};

export const coverScreens: ScreenMap<CoverParamList> = {
  CoverCapture: CoverCaptureScreen,
  CoverCrop: CoverCropScreen,
  CoverEditor: CoverEditorScreen,
  CoverPreview: CoverPreviewScreen,
  CoverResult: CoverResultScreen,
};
