import { act, fireEvent, screen } from 'expo-router/testing-library';

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function selectRadio(name: string) {
  const radio = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(radio));
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
