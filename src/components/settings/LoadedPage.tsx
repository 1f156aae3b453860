import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LoadState } from '../../hooks/settings/useLoadedValue';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MessagePanel } from '../common/MessagePanel';
import { ScreenLayout } from '../common/ScreenLayout';

interface LoadedPageProps<Value> {
  title: string;
  state: LoadState<Value>;
  /** Returns a `PageList`. */
  renderList: (value: Value) => ReactElement;
}

/** A page of Settings over bundled data that loads on demand. */
export function LoadedPage<Value>(props: LoadedPageProps<Value>): ReactElement {
  const { title, state, renderList } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenLayout
      title={title}
      headerButton={{ kind: 'back', onPress: navigation.goBack }}
      isFullBleed={state.status === 'ready'}
    >
      {state.status === 'loading' && <MessagePanel icon="spinner" title={t('settings.loading')} />}
      {state.status === 'failed' && (
        <MessagePanel
          icon="alert-circle-outline"
          tone="danger"
          title={t('settings.loadFailed.title')}
          body={t('settings.loadFailed.body')}
        />
      )}
      {state.status === 'ready' && renderList(state.value)}
    </ScreenLayout>
  );
}
