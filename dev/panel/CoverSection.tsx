import { base64 } from '@scure/base';
import { useMemo, type ReactElement } from 'react';
import { Image, Platform } from 'react-native';
import { useStore } from 'zustand';

import { palettes } from '../../src/config/palette';
import { fontFamilies } from '../../src/config/typography';
import type { SharedFile } from '../stand-ins/coverStandIns';
import { PanelChoice, PanelGroup, PanelOutput, type SectionProps } from './controls';

const linkStyle = { color: palettes.dark.primary, fontFamily: fontFamilies.semiBold, padding: 4 };

function SharedFileView({ file }: { file: SharedFile }): ReactElement {
  const { uri, mimeType, bytes } = file;
  const dataUri = useMemo(
    () => `data:${mimeType};base64,${base64.encode(bytes)}`,
    [mimeType, bytes],
  );
  const fileName = uri.slice(uri.lastIndexOf('/') + 1);
  return (
    <PanelGroup label="Last shared file">
      {mimeType === 'image/jpeg' && (
        <Image
          aria-hidden
          source={{ uri: dataUri }}
          resizeMode="contain"
          style={{ width: '100%', height: 200 }}
        />
      )}
      <PanelOutput>{`${fileName}, ${Math.round(bytes.length / 1024)} KB`}</PanelOutput>
      {Platform.OS === 'web' && (
        <a href={dataUri} download={fileName} style={linkStyle}>
          Download
        </a>
      )}
    </PanelGroup>
  );
}

export function CoverSection({ standIns }: SectionProps): ReactElement {
  const { setState } = standIns.cover.scenario;
  const cover = useStore(standIns.cover.scenario);
  const sharedFile = cover.sharedFiles.at(-1);
  const sharedText = cover.sharedTexts.at(-1);
  return (
    <>
      {sharedFile && <SharedFileView file={sharedFile} />}
      {sharedText !== undefined && (
        <PanelGroup label="Last shared text">
          <PanelOutput>{sharedText}</PanelOutput>
        </PanelGroup>
      )}
      <PanelChoice
        label="The photo library gives"
        options={{
          'A file that you choose': 'chooser',
          'ID card front': 'idCardFront',
          'ID card back': 'idCardBack',
          'Passport page': 'passport',
          'A corrupt file': 'corruptFile',
          'An empty file': 'emptyFile',
          'An oversized file': 'oversizedFile',
        }}
        value={cover.pickedPhoto}
        onChange={(pickedPhoto) => setState({ pickedPhoto })}
      />
      <PanelChoice
        label="Text detector"
        options={{
          'Real models': 'models',
          'Fixed boxes': 'fixed',
          Fails: 'failing',
          'Never answers': 'stalled',
        }}
        value={cover.detector}
        onChange={(detector) => setState({ detector })}
      />
      <PanelChoice
        label="Export fault"
        options={{ None: 'none', 'PDF printer': 'printer', 'Share sheet': 'shareSheet' }}
        value={cover.failingPart}
        onChange={(failingPart) => setState({ failingPart })}
      />
    </>
  );
}
