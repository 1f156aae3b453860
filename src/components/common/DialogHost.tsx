import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLifecycleState } from '../../hooks/useLifecycleState';

interface HostedDialog {
  title: string;
  content: ReactNode;
  onDismiss: () => void;
}

type SetDialog = (id: string, dialog: HostedDialog | undefined) => void;

const DialogContext = createContext<SetDialog>(() => {});

/**
 * Shows `dialog` in the `DialogHost` while it is defined and the caller is mounted. Its content
 * arrives one render late, so a text input in it has to be uncontrolled.
 */
export function useHostedDialog(dialog: HostedDialog | undefined): void {
  const setDialog = use(DialogContext);
  const id = useId();
  useLayoutEffect(() => setDialog(id, dialog), [setDialog, id, dialog]);
  useLayoutEffect(() => () => setDialog(id, undefined), [setDialog, id]);
}

function DialogModal({ id, dialog }: { id: string; dialog: HostedDialog }): ReactElement {
  const animationType = useReducedMotion() ? 'none' : 'fade';
  const insets = useSafeAreaInsets();
  // A modal lies above whatever hides the screen in the app switcher.
  const opacity = useLifecycleState() === 'active' ? 1 : 0;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialog.title}
      animationType={animationType}
      onRequestClose={dialog.onDismiss}
    >
      <View className="flex-1 bg-scrim" onAccessibilityEscape={dialog.onDismiss}>
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, opacity, marginTop: insets.top, marginBottom: insets.bottom }}
        >
          <ScrollView
            key={id}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 20 }}
          >
            {dialog.content}
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

/** Shows the newest open dialog. All share one modal, because iOS will not present a second. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [dialogs, setDialogs] = useState<ReadonlyMap<string, HostedDialog>>(new Map());
  const setDialog = useCallback<SetDialog>((id, dialog) => {
    setDialogs((previous) =>
      dialog
        ? new Map(previous).set(id, dialog)
        : new Map([...previous].filter(([otherId]) => otherId !== id)),
    );
  }, []);
  const newest = [...dialogs].at(-1);

  return (
    <DialogContext value={setDialog}>
      {children}
      {newest && <DialogModal id={newest[0]} dialog={newest[1]} />}
    </DialogContext>
  );
}
