import {
  createContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { i18n } from '../../i18n/i18n';
import type { ButtonVariant } from '../Button';
import { DialogCard } from './DialogCard';
import { Overlay } from './Overlay';
import { TextPrompt, type TextPromptOptions } from './TextPrompt';

interface MessageOptions {
  title: string;
  message?: string;
}

interface ConfirmOptions extends MessageOptions {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ChooseOptions<Value> extends MessageOptions {
  /** The first defaults to the primary variant, the others to tinted. */
  choices: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  /** Null leaves out the cancel button. */
  cancelLabel?: string | null;
}

/** Dialogs open one at a time, in the order of the calls. */
export interface Dialogs {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves to null if the user cancels. */
  choose: <const Value>(options: ChooseOptions<Value>) => Promise<Value | null>;
  showNotice: (options: MessageOptions) => Promise<void>;
  /** Resolves to the trimmed text, or to null if the user cancels. */
  promptText: (options: TextPromptOptions) => Promise<string | null>;
}

type OpenDialog = <Value>(
  renderContent: (resolve: (value: Value | null) => void) => ReactNode,
) => Promise<Value | null>;

function createDialogs(openDialog: OpenDialog): Dialogs {
  const choose = <Value,>({
    choices,
    cancelLabel = i18n.t('common.cancel'),
    ...text
  }: ChooseOptions<Value>) =>
    openDialog<Value>(resolve => {
      const actions = choices.map(({ value, label, variant }, index) => ({
        label,
        variant: variant ?? (index === 0 ? 'primary' : 'tinted'),
        onPress: () => resolve(value),
      }));
      if (cancelLabel !== null) {
        actions.push({
          label: cancelLabel,
          variant: 'neutral',
          onPress: () => resolve(null),
        });
      }
      return <DialogCard {...text} actions={actions} />;
    });

  return {
    choose,
    async confirm({ confirmLabel, isDestructive, ...options }) {
      const variant = isDestructive ? 'destructive' : 'primary';
      const choice = await choose({
        ...options,
        choices: [{ value: true, label: confirmLabel, variant }],
      });
      return choice ?? false;
    },
    async showNotice(options) {
      await choose({
        ...options,
        choices: [{ value: true, label: i18n.t('common.ok') }],
        cancelLabel: null,
      });
    },
    promptText: options =>
      openDialog<string>(resolve => (
        <TextPrompt {...options} onResolve={resolve} />
      )),
  };
}

export const DialogContext = createContext<Dialogs | null>(null);

interface DialogProviderProps {
  children: ReactNode;
}

export function DialogProvider({ children }: DialogProviderProps) {
  const [queue, setQueue] = useState<ReactElement[]>([]);

  const dialogs = useMemo(() => {
    let dialogCount = 0;
    return createDialogs(
      renderContent =>
        new Promise(resolve => {
          const key = String(dialogCount++);
          const closeDialog: typeof resolve = value => {
            setQueue(current => current.filter(queued => queued.key !== key));
            resolve(value);
          };
          const dialog = (
            <Overlay
              key={key}
              closesOnBackdropPress={false}
              onClose={() => closeDialog(null)}
            >
              {renderContent(closeDialog)}
            </Overlay>
          );
          setQueue(current => [...current, dialog]);
        }),
    );
  }, []);

  return (
    <DialogContext value={dialogs}>
      {children}
      {queue[0]}
    </DialogContext>
  );
}
