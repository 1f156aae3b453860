import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Licence } from '../../src/services/settings/licences';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';
import { createStandardText } from './licenceText';

const MODEL_LICENCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/models/licences');

const OPENJPEG_NOTICE = [
  'Copyright (c) 2002-2014, Universite catholique de Louvain (UCL), Belgium',
  'Copyright (c) 2002-2014, Professor Benoit Macq',
  'Copyright (c) 2001-2003, David Janssens',
  'Copyright (c) 2002-2003, Yannick Verschueren',
  'Copyright (c) 2003-2007, Francois-Olivier Devaux',
  'Copyright (c) 2003-2014, Antonin Descampe',
  'Copyright (c) 2005, Herve Drolon, FreeImage Team',
  "Copyright (c) 2008, 2011-2012, Centre National d'Etudes Spatiales (CNES), FR",
  "Copyright (c) 2012, CS Systemes d'Information, France",
].join('\n\n');

/** Native libraries and fonts that a package bundles without their licence. Notices quote their source files. */
const embeddedComponents = [
  ['Hermes', 'MIT', 'Copyright (c) Meta Platforms, Inc. and affiliates.'],
  ['Material Design Icons', 'Apache-2.0', 'Released by the Pictogrammers.'],
  ['MMKV', 'BSD-3-Clause', 'Copyright (C) 2018 THL A29 Limited, a Tencent company.'],
  ['ONNX Runtime', 'MIT', 'Copyright (c) Microsoft Corporation. All rights reserved.'],
  ['OpenJPEG', 'BSD-2-Clause', OPENJPEG_NOTICE],
  ['OpenSSL (in MMKV)', 'OpenSSL', 'Copyright 1995-2018 The OpenSSL Project Authors.'],
  ['Skia', 'BSD-3-Clause', 'Copyright (c) 2011 Google Inc. All rights reserved.'],
];

const TRUST_DATA_NOTICE = `The trust list holds the public keys of the country signing certificate authorities that issuing states publish for checking their travel documents (ICAO Doc 9303, part 12).

It was first extracted from the npm package @selfxyz/common, version 0.0.9, by the Selfxyz Team, under the licence below. Keys added since come from master lists signed by national authorities.`;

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
    {
      name: 'Country signing keys',
      spdxId: 'MIT',
      text: createStandardText('MIT', TRUST_DATA_NOTICE),
    },
    ...readModelLicences(),
    ...embeddedComponents.map(([name, spdxId, notice]) => ({
      name,
      spdxId,
      text: createStandardText(spdxId, notice),
    })),
  ];
}
