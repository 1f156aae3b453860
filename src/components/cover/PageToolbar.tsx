import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SideName } from '../../services/redaction/region';
import { ChoiceChips } from '../common/ChoiceChips';
import { IconButton } from '../common/IconButton';

interface PageToolbarProps {
  sideName: SideName;
  hasBack: boolean;
  canUndo: boolean;
  canRedo: boolean;
  onSelectSide: (sideName: SideName) => void;
  onUndo: () => void;
  onRedo: () => void;
  onCrop: () => void;
}

export function PageToolbar(props: PageToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between pl-1.5 pt-1 min-[360px]:pl-4 min-[360px]:pr-1">
      <View className="py-1.5">
        <ChoiceChips
          isOnBackdrop
          label={t('cover.sides.label')}
          options={[
            { value: 'front', label: t('cover.sides.front') },
            { value: 'back', label: t(props.hasBack ? 'cover.sides.back' : 'cover.sides.addBack') },
          ]}
          value={props.sideName}
          onChange={props.onSelectSide}
        />
      </View>
      <View className="ml-auto flex-row">
        <IconButton
          icon="undo"
          label={t('cover.editor.undo')}
          color="onBackdrop"
          isDisabled={!props.canUndo}
          onPress={props.onUndo}
        />
        <IconButton
          icon="redo"
          label={t('cover.editor.redo')}
          color="onBackdrop"
          isDisabled={!props.canRedo}
          onPress={props.onRedo}
        />
        <IconButton
          icon="crop-rotate"
          label={t('cover.editor.crop')}
          color="onBackdrop"
          onPress={props.onCrop}
        />
      </View>
    </View>
  );
}
