import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../test/renderComponent';
import { Button } from '../../common/Button';
import { useToast } from '../ToastProvider';

function ToastButton({ messages }: { messages: string[] }) {
  const { showToast } = useToast();
  return <Button label="Show" onPress={() => messages.forEach(message => showToast(message))} />;
}

async function showToastsAndExpireFirst(messages: string[]) {
  await renderComponent(<ToastButton messages={messages} />);
  jest.useFakeTimers();
  await fireEvent.press(screen.getByRole('button'));
  await act(() => jest.advanceTimersByTime(3500));
}

afterEach(() => jest.useRealTimers());

it('shows the next toast when the first expires', async () => {
  await showToastsAndExpireFirst(['Saved', 'Shared']);
  expect(screen.getByRole('alert')).toHaveTextContent('Shared');
});

it('shows a repeated message once', async () => {
  await showToastsAndExpireFirst(['Saved', 'Saved']);
  expect(screen.queryByRole('alert')).toBeNull();
});
