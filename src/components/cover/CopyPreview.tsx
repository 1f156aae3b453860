import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { CARD_SHADOW } from '../../config/layout';
import type { CopyRendering } from '../../hooks/cover/useFlattenedCopy';
import { MessagePanel } from '../common/MessagePanel';

export function CopyPreview({ rendering }: { rendering: CopyRendering }): ReactElement {
  const { t } = useTranslation();
  if (rendering.status === 'rendering') {
    return <MessagePanel icon="spinner" title={t('cover.preview.rendering')} />;
  }
  if (rendering.status === 'failed') {
    return (
      <MessagePanel
        icon="image-broken-variant"
        tone="warning"
        title={t('cover.preview.failed.title')}
        body={t('cover.preview.failed.body')}
      />
    );
  }
  const { dataUri, size } = rendering.copy;
  // Square corners, because rounding would hide pixels of the file.
  return (
    <View
      accessible
      role="img"
      aria-label={t('cover.preview.image')}
      style={{ aspectRatio: size.width / size.height, boxShadow: CARD_SHADOW }}
    >
      <Image aria-hidden source={{ uri: dataUri }} style={{ flex: 1 }} />
    </View>
  );
}
