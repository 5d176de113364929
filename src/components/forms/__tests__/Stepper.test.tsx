import { screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { renderComponent } from '../../../../test/renderComponent';
import { enterDigits, pressButton } from '../../../../test/userActions';
import { Stepper } from '../Stepper';

async function renderStepper(props: Partial<ComponentProps<typeof Stepper>> = {}) {
  const onChange = jest.fn();
  await renderComponent(
    <Stepper
      label="Goal"
      value={520}
      min={100}
      max={5000}
      step={50}
      onChange={onChange}
      {...props}
    />,
  );
  return onChange;
}

async function typeOnKeypad(digits: string) {
  await pressButton(/^Goal:/);
  await enterDigits(digits);
}

it.each([
  ['Increase Goal', 550],
  ['Decrease Goal', 500],
])('%s moves to the adjacent multiple of the step', async (name, expected) => {
  const onChange = await renderStepper();
  await pressButton(name);
  expect(onChange).toHaveBeenCalledWith(expected);
});

it('stops at a maximum that is not a multiple of the step', async () => {
  const onChange = await renderStepper({ max: 530 });
  await pressButton('Increase Goal');
  expect(onChange).toHaveBeenCalledWith(530);
});

it('cannot be decreased at its minimum', async () => {
  await renderStepper({ value: 100 });
  expect(screen.getByRole('button', { name: 'Decrease Goal' })).toBeDisabled();
});

it.each([
  ['integer', '750', 750],
  ['seconds', '230', 150],
  ['tenths', '1585', 1185],
] as const)('as %s reads the digits %s as %d', async (kind, digits, expected) => {
  const onChange = await renderStepper({ kind });
  await typeOnKeypad(digits);
  expect(onChange).toHaveBeenCalledWith(expected);
});

it('refuses a typed value outside the range, and names the range', async () => {
  const onChange = await renderStepper();
  await typeOnKeypad('99');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 100 to 5,000.');
  expect(onChange).not.toHaveBeenCalled();
});

it('refuses more than 59 seconds after a minute', async () => {
  await renderStepper({ kind: 'seconds' });
  await typeOnKeypad('275');
  expect(screen.getByRole('alert')).toHaveTextContent('Minutes and seconds go up to 59.');
});
