import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { palettes } from '../../config/palette';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { formatLocator } from '../../services/validations/locator';
import { Card } from './Card';
import { PillButton } from './PillButton';
import { ThemedText } from './ThemedText';

const copyIcons = { copy: 'content-copy', copied: 'check', copyFailed: 'alert-outline' } as const;

interface LocatorCardProps {
  /** 10 characters, without the hyphen. */
  locator: string;
  hint?: string;
  hasQrCode?: boolean;
}

export function LocatorCard({ locator, hint, hasQrCode = false }: LocatorCardProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard, feedback } = useServices();
  const [copyState, setCopyState] = useState<keyof typeof copyIcons>('copy');
  const formattedLocator = formatLocator(locator);
  useAnnouncement(copyState === 'copy' ? undefined : t(`common.locator.${copyState}`));

  async function copyLocator(): Promise<void> {
    try {
      await clipboard.writeText(formattedLocator);
      feedback.playHaptic('tick');
      setCopyState('copied');
    } catch {
      setCopyState('copyFailed');
    }
  }

  return (
    <Card className="items-center gap-1 px-4 pb-2 pt-4">
      {hasQrCode ? (
        <View
          accessible
          role="img"
          aria-label={t('common.locator.qrCode')}
          className="mb-1 rounded-xl bg-on-backdrop p-3"
        >
          {/* Scanners expect dark on light in both schemes. */}
          <QRCode value={formattedLocator} size={136} color={palettes.light.heading} />
        </View>
      ) : (
        <ThemedText variant="caption">{t('common.locator.title')}</ThemedText>
      )}
      <View
        accessible
        role="group"
        aria-label={t('common.locator.spelled', { characters: [...locator].join(' ') })}
      >
        <ThemedText variant="display" className="text-center" style={{ letterSpacing: 2.5 }}>
          {formattedLocator}
        </ThemedText>
      </View>
      {hint ? (
        <ThemedText variant="caption" className="text-center">
          {hint}
        </ThemedText>
      ) : null}
      <PillButton
        variant="text"
        icon={copyIcons[copyState]}
        label={t(`common.locator.${copyState}`)}
        onPress={copyLocator}
      />
    </Card>
  );
}
