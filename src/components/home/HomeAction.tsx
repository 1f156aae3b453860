import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { validationTypeIcons } from '../common/validationTypeIcons';

interface HomeActionProps {
  type: keyof typeof validationTypeIcons;
  onPress: () => void;
  isDisabled?: boolean;
}

export function HomeAction({ type, onPress, isDisabled }: HomeActionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={validationTypeIcons[type]} />}
        title={t(`home.${type}.title`)}
        description={t(`home.${type}.body`)}
        onPress={onPress}
        isDisabled={isDisabled}
      />
    </Card>
  );
}
