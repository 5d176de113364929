import { userEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Types `digits` on the open keypad and confirms them. */
export async function enterDigits(digits: string): Promise<void> {
  for (const digit of digits) {
    await pressButton(digit);
  }
  await pressButton('Done');
}
