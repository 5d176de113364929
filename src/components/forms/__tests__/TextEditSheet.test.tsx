import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../../test/renderComponent';
import { TextEditSheet } from '../TextEditSheet';

async function renderSheet(onSave = jest.fn()) {
  const onClose = jest.fn();
  await renderComponent(
    <TextEditSheet
      isVisible
      title="Rename"
      label="Name"
      initialValue=""
      onSave={onSave}
      onClose={onClose}
    />,
  );
  return { onSave, onClose };
}

async function typeAndPress(text: string, buttonName: string) {
  await userEvent.paste(screen.getByLabelText('Name'), text);
  await userEvent.press(screen.getByRole('button', { name: buttonName }));
}

it('saves the trimmed text', async () => {
  const { onSave } = await renderSheet();
  await typeAndPress('  Club trial ', 'Save');
  expect(onSave).toHaveBeenCalledWith('Club trial');
});

it('stays open with an error when saving fails', async () => {
  const { onClose } = await renderSheet(jest.fn().mockRejectedValue(new Error('disk full')));
  await typeAndPress('Club trial', 'Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('That could not be saved. Try again.');
  expect(onClose).not.toHaveBeenCalled();
});

it('asks before discarding typed text', async () => {
  const { onClose } = await renderSheet();
  await typeAndPress('Club trial', 'Close');
  expect(screen.getByRole('alert')).toHaveTextContent('Discard your changes?');
  expect(onClose).not.toHaveBeenCalled();
});

it('closes at once when nothing was typed', async () => {
  const { onClose } = await renderSheet();
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalled();
});
