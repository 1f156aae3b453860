import type { ComponentProps } from 'react';

import type { MessagePanel } from '../common/MessagePanel';

/** How a `MessagePanel` looks, without its text. */
export type MessageView = Pick<ComponentProps<typeof MessagePanel>, 'icon' | 'tone'>;
