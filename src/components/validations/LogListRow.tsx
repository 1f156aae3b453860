import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { getRelativeDay, type DayHeading } from '../../services/validations/groupByDay';
import type { LogEntry } from '../../services/validations/logEntry';
import { VerdictBadge } from '../chip/VerdictBadge';
import { SectionLabel } from '../common/SectionLabel';
import { validationTypeIcons } from '../common/validationTypeIcons';
import { LogCard } from './LogCard';
import { OutcomeBadge } from './OutcomeBadge';
import { getTitle } from './validationText';

interface LogListRowProps {
  item: LogEntry | DayHeading;
  now: Date;
  onPress: (entry: LogEntry) => void;
}

export function LogListRow({ item, now, onPress }: LogListRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  if (item.kind === 'day') {
    const relativeDay = getRelativeDay(item.date, now);
    return (
      <View className="pb-3">
        <SectionLabel>
          {relativeDay ? t(`validations.${relativeDay}`) : formatDate(item.date, 'long')}
        </SectionLabel>
      </View>
    );
  }
  if (item.kind !== 'readable') {
    return (
      <LogCard
        icon="file-alert-outline"
        tone="warning"
        title={t(`validations.unreadable.${item.kind}.title`)}
        description={t(`validations.unreadable.${item.kind}.description`)}
        locator={item.locator}
        onPress={() => onPress(item)}
      />
    );
  }
  const { validation } = item;
  const { passiveAuth } = validation;
  return (
    <LogCard
      icon={validationTypeIcons[validation.type]}
      tone="primary"
      title={getTitle(validation, t)}
      description={formatDate(new Date(validation.createdAt), 'dayAndTime')}
      badges={
        <>
          <OutcomeBadge validation={validation} />
          {passiveAuth && passiveAuth !== 'genuine' && <VerdictBadge verdict={passiveAuth} />}
        </>
      }
      locator={item.locator}
      onPress={() => onPress(item)}
    />
  );
}
