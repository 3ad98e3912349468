import { render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Button, TextField } from '../../src/components/ui';
import { useLayout } from '../../src/hooks/useLayout';

it("caps a button's label at 200%", () => {
  render(<Button label="Keep editing" onPress={jest.fn()} />);

  expect(screen.getByText('Keep editing')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('caps a text input at 200%', () => {
  render(<TextField label="Incident name" value="" onChangeText={jest.fn()} />);

  expect(screen.getByLabelText('Incident name')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('lays out for 200% when the system text size is 357%', () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 3.571 } });

  expect(renderHook(useLayout).result.current.fontScale).toBe(2);
});
