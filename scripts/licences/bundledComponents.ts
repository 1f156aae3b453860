import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Licence } from '../../src/services/settings/licences';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';
import { createStandardText } from './licenceText';

const MODEL_LICENCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/models/licences');

/** Native libraries and fonts that a package bundles without their licence. */
const embeddedComponents = [
  ['Hermes', 'MIT', 'Copyright (c) Meta Platforms, Inc. and affiliates.'],
  ['Material Design Icons', 'Apache-2.0', 'Icons by Pictogrammers and Google LLC.'],
  ['MMKV', 'BSD-3-Clause', 'Copyright (C) 2018 THL A29 Limited, a Tencent company.'],
  ['ONNX Runtime', 'MIT', 'Copyright (c) Microsoft Corporation.'],
  [
    'OpenJPEG',
    'BSD-2-Clause',
    'Copyright (c) Universite catholique de Louvain (UCL), Belgium, Professor Benoit Macq and the OpenJPEG contributors.',
  ],
  ['OpenSSL (in MMKV)', 'OpenSSL', 'Copyright (c) 1998-2018 The OpenSSL Project.'],
  ['Skia', 'BSD-3-Clause', 'Copyright (c) 2011 Google Inc.'],
];

const trustDataNotice: Licence = {
  name: 'Country signing keys',
  text: `The trust list holds the public keys of the country signing certificate authorities that issuing states publish for checking their travel documents (ICAO Doc 9303, part 12).

It was first extracted from the npm package @selfxyz/common, version 0.0.9, by the Self project. Later keys come from master lists signed by national authorities.`,
};

function readModelLicences(): Licence[] {
  return readdirSync(MODEL_LICENCE_DIRECTORY)
    .sort()
    .map((fileName) => ({
      name: `${path.parse(fileName).name.replaceAll('-', ' ')} (model)`,
      text: readFileSync(path.join(MODEL_LICENCE_DIRECTORY, fileName), 'utf8'),
    }));
}

/** Everything shipped that is not itself an npm package. */
export function listBundledComponents(): Licence[] {
  return [
    trustDataNotice,
    ...readModelLicences(),
    ...embeddedComponents.map(([name, spdxId, copyright]) => ({
      name,
      spdxId,
      text: createStandardText(spdxId, copyright),
    })),
  ];
}
