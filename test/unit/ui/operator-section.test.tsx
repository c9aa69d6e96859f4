import { render, screen } from '@testing-library/react-native';

import { readOperator } from '@/services/operator';
import { OperatorSection } from '@/ui/components/settings/operator-section';

async function renderWithSettings(name: string, contact: string) {
  process.env.EXPO_PUBLIC_OPERATOR_NAME = name;
  process.env.EXPO_PUBLIC_OPERATOR_CONTACT = contact;
  await render(<OperatorSection {...readOperator()} />);
}

test('shows the name and the contact from the build settings', async () => {
  await renderWithSettings('Example Ltd', 'privacy@example.com');

  expect(screen.getByText('Example Ltd')).toBeVisible();
  expect(screen.getByText('privacy@example.com')).toBeVisible();
});

test('renders nothing if both settings are blank', async () => {
  await renderWithSettings('', ' ');

  expect(screen.toJSON()).toBeNull();
});
