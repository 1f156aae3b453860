import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { palettes } from '../../src/config/palette';
import { createSampleLink, sampleRequests } from '../specimens/sampleRequests';
import { PanelButton, PanelChoice, PanelGroup, type SectionProps } from './controls';
import { ReceivedAnswer } from './ReceivedAnswer';

export function VerifySection({ standIns }: SectionProps): ReactElement {
  const { scenario, emitLink } = standIns.verify;
  const { isOnline, callbackResponse, receivedPosts } = useStore(scenario);
  const [firstLink] = useState(() =>
    createSampleLink(standIns.services, {
      ...sampleRequests['Age and name'],
      lifetimeSeconds: 3600,
    }),
  );
  const [link, setLink] = useState(firstLink);
  const [channel, setChannel] = useState<'tap' | 'clipboard' | 'qr'>('tap');

  // Paste link and Scan QR code work from Home before the panel has been touched.
  useEffect(() => {
    standIns.device.scenario.setState({ clipboardText: firstLink });
    standIns.camera.scenario.setState({ qrText: firstLink });
  }, [standIns, firstLink]);

  function presentLink(text: string): void {
    setLink(text);
    if (channel === 'tap') emitLink(text);
    if (channel === 'clipboard') standIns.device.scenario.setState({ clipboardText: text });
    if (channel === 'qr') standIns.camera.scenario.setState({ scene: 'automatic', qrText: text });
  }

  return (
    <>
      <PanelGroup label="Sample requests">
        {Object.entries(sampleRequests).map(([label, sample]) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => presentLink(createSampleLink(standIns.services, sample))}
          />
        ))}
      </PanelGroup>
      <PanelChoice
        label="A request arrives"
        options={{
          'As a tapped link': 'tap',
          'In the clipboard': 'clipboard',
          'As a QR code': 'qr',
        }}
        value={channel}
        onChange={setChannel}
      />
      <PanelGroup label="The last link, or your own">
        <TextInput
          aria-label="Request link"
          placeholder="sigilo://verify?…"
          placeholderTextColor={palettes.light.onBackdropMuted}
          autoCapitalize="none"
          autoCorrect={false}
          value={link}
          onChangeText={setLink}
          className="w-full rounded-lg border border-backdrop-control p-2.5 text-on-backdrop"
        />
        <PanelButton label="Use this link" onPress={() => presentLink(link)} />
        <PanelButton label="Copy link" onPress={() => setStringAsync(link)} />
      </PanelGroup>
      <PanelChoice
        label="Network"
        options={{ Online: true, Offline: false }}
        value={isOnline}
        onChange={(value) => scenario.setState({ isOnline: value })}
      />
      <PanelChoice
        label="The callback answers"
        options={{
          '200': 200,
          '302': 302,
          '400': 400,
          '503': 503,
          Never: 'hang',
          'By hanging up': 'drop',
        }}
        value={callbackResponse}
        onChange={(value) => scenario.setState({ callbackResponse: value })}
      />
      <ReceivedAnswer posts={receivedPosts} />
    </>
  );
}
