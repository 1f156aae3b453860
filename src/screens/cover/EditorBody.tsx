import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { PillButton } from '../../components/common/PillButton';
import { TextField } from '../../components/common/TextField';
import { EditorLayout } from '../../components/cover/EditorLayout';
import { RecipientDialog } from '../../components/cover/RecipientDialog';
import { coverLimits } from '../../config/limits';
import { useDefaultWatermark } from '../../hooks/cover/useDefaultWatermark';
import { usePageEditor } from '../../hooks/cover/usePageEditor';
import { useUnprintableMessage } from '../../hooks/cover/useUnprintableMessage';
import { useCoverStore } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Crop } from '../../services/redaction/crop';
import type { SideName } from '../../services/redaction/region';
import { needsRecipient, normalizeWatermarkText } from '../../services/redaction/watermarkText';
import { EditorControls } from './EditorControls';
import { EditorPagePane } from './EditorPagePane';

const { maxWatermarkLength } = coverLimits;

export function EditorBody({ sideName, crop }: { sideName: SideName; crop: Crop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editor = usePageEditor(sideName, crop);
  const watermarkText = useCoverStore((state) => state.watermarkText);
  const setWatermarkText = useCoverStore((state) => state.setWatermarkText);
  const watermarkError = useUnprintableMessage(watermarkText);
  const getDefaultWatermark = useDefaultWatermark();
  const watermarkRef = useRef<TextInput>(null);
  const [isTyping, setIsTyping] = useState(false);
  const [recipientTemplate, setRecipientTemplate] = useState<string>();

  /** A copy always has a watermark, and the watermark always names someone. */
  function requestPreview(text: string): void {
    if (watermarkError) return watermarkRef.current?.focus();
    const template = normalizeWatermarkText(text) || getDefaultWatermark();
    if (needsRecipient(template)) return setRecipientTemplate(template);
    Keyboard.dismiss();
    setRecipientTemplate(undefined);
    setWatermarkText(template);
    navigation.navigate('CoverPreview');
  }

  return (
    <EditorLayout
      pageSize={crop.size}
      isTyping={isTyping}
      pagePane={<EditorPagePane editor={editor} />}
      footer={
        <PillButton
          label={t('cover.editor.preview')}
          onPress={() => requestPreview(watermarkText)}
        />
      }
    >
      <EditorControls editor={editor} />
      <TextField
        ref={watermarkRef}
        returnKeyType="done"
        label={t('cover.watermark.label')}
        counter={`${watermarkText.length}/${maxWatermarkLength}`}
        maxLength={maxWatermarkLength}
        error={watermarkError}
        value={watermarkText}
        onChangeText={setWatermarkText}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      />
      {recipientTemplate !== undefined && (
        <RecipientDialog
          key={recipientTemplate}
          template={recipientTemplate}
          onConfirm={requestPreview}
          onDismiss={() => setRecipientTemplate(undefined)}
        />
      )}
    </EditorLayout>
  );
}
