import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { measureRenders } from 'reassure';
import { FormField } from './FormField';

const TYPED = 'Happy 60th';

test('each keystroke is one render, of the field and not of its form', async () => {
  const Form = jest.fn(() => {
    const { control } = useForm({ defaultValues: { message: '' } });
    return <FormField control={control} name="message" label="Message" maxCharacters={40} />;
  });
  async function scenario() {
    Form.mockClear();
    for (let length = 1; length <= TYPED.length; length += 1) {
      await act(async () => fireEvent.changeText(screen.getByLabelText('Message'), TYPED.slice(0, length)));
    }
    expect(screen.getByText('10 / 40')).toBeTruthy();
    expect(Form).not.toHaveBeenCalled();
  }
  const { meanCount, issues } = await measureRenders(<Form />, {
    scenario,
    runs: 1,
    warmupRuns: 0,
    writeFile: false,
  });
  expect(meanCount - issues.initialUpdateCount - 1).toBe(TYPED.length);
});
