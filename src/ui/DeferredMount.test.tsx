import { renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import { DeferredMount } from './DeferredMount';

test('shows its children', async () => {
  await renderAsync(
    <DeferredMount>
      <Text>Content</Text>
    </DeferredMount>,
  );

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('leaves its children out of the first commit', async () => {
  const committedIds: string[] = [];
  const recordCommit = (id: string) => committedIds.push(id);

  await renderAsync(
    <Profiler id="screen" onRender={recordCommit}>
      <DeferredMount>
        <Profiler id="content" onRender={recordCommit} />
      </DeferredMount>
    </Profiler>,
  );

  expect(committedIds).toEqual(['screen', 'content', 'screen']);
});
