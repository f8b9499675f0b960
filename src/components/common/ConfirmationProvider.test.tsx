import { act, render, screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';

import { pressButton } from '../../../test/renderApp';
import { useConfirmation } from '../../hooks/useConfirmation';

import { ConfirmationProvider } from './ConfirmationProvider';

let requestConfirmation: ReturnType<typeof useConfirmation>;

function Content() {
  requestConfirmation = useConfirmation();
  return <Text>Content</Text>;
}

function openDialog(title: string): jest.Mock {
  const onAnswer = jest.fn();
  act(() => {
    void requestConfirmation({ title, message: 'Message', confirmLabel: 'Confirm' }).then(onAnswer);
  });
  return onAnswer;
}

beforeEach(() => {
  render(
    <ConfirmationProvider>
      <Content />
    </ConfirmationProvider>,
  );
});

test('a dialog presents no native modal', () => {
  openDialog('First');

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('a dialog hides the content from screen readers', () => {
  openDialog('First');

  expect(screen.queryByText('Content')).toBeNull();
});

test('a second request does not replace the open dialog', () => {
  openDialog('First');

  openDialog('Second');

  expect(screen.getByRole('heading')).toHaveTextContent('First');
});

test('overlapping requests each get their own answer', async () => {
  const onFirstAnswer = openDialog('First');
  const onSecondAnswer = openDialog('Second');

  await pressButton('Confirm');
  await pressButton('Cancel');

  expect(onFirstAnswer).toHaveBeenCalledWith(true);
  expect(onSecondAnswer).toHaveBeenCalledWith(false);
});

test('a double tap does not confirm the next dialog', async () => {
  openDialog('First');
  const onSecondAnswer = openDialog('Second');

  await pressButton('Confirm');
  await pressButton('Confirm');

  expect(onSecondAnswer).not.toHaveBeenCalled();
});

test('the next dialog can be confirmed after a second', async () => {
  openDialog('First');
  const onSecondAnswer = openDialog('Second');
  await pressButton('Confirm');

  act(() => jest.advanceTimersByTime(1000));
  await pressButton('Confirm');

  expect(onSecondAnswer).toHaveBeenCalledWith(true);
});
