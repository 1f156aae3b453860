import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import type { ReceivedPost } from '../stand-ins/verifyStandIns';
import { PanelButton, PanelGroup, PanelOutput } from './controls';

const MAX_SHOWN_VALUE_LENGTH = 64;

function shortenValue(_key: string, value: unknown): unknown {
  if (typeof value !== 'string' || value.length <= MAX_SHOWN_VALUE_LENGTH) return value;
  return `${value.slice(0, 24)}… (${value.length} characters)`;
}

/** The last POST. The copy is the exact body, for `npm run answer:verify`. */
export function ReceivedAnswer({ posts }: { posts: ReceivedPost[] }): ReactElement {
  const post = posts.at(-1);
  return (
    <PanelGroup label={`The business received (${posts.length})`}>
      <PanelOutput>
        {post
          ? `POST ${post.url}\n${JSON.stringify(JSON.parse(post.body), shortenValue, 2)}`
          : 'Nothing yet.'}
      </PanelOutput>
      {post && <PanelButton label="Copy answer.json" onPress={() => setStringAsync(post.body)} />}
    </PanelGroup>
  );
}
