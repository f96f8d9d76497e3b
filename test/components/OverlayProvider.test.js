import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../../src/components/Button';
import { OverlayHost } from '../../src/components/overlay/OverlayHost';
import { OverlayProvider, useConfirm } from '../../src/components/overlay/OverlayProvider';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { pressControl } from '../support/renderApp';

function createDialog(title) {
  return { title, message: '', confirmLabel: 'Yes' };
}

function AskButton({ ask }) {
  const confirm = useConfirm();
  return <Button title="Ask" onPress={() => ask(confirm)} />;
}

function startAsking(ask) {
  render(
    <ThemeProvider>
      <OverlayProvider>
        <OverlayHost>
          <AskButton ask={ask} />
        </OverlayHost>
      </OverlayProvider>
    </ThemeProvider>,
  );
  return pressControl('Ask');
}

describe('with two questions in a row', () => {
  beforeEach(() =>
    startAsking(async confirm => {
      await confirm(createDialog('First'));
      await confirm(createDialog('Second'));
    }),
  );

  test('the second is not under the finger that answered the first', async () => {
    await pressControl('Yes');

    expect(screen.queryByRole('button', { name: 'Yes' })).toBeNull();
  });

  test('a second tap on the first does not close the second', async () => {
    const button = screen.getByRole('button', { name: 'Yes' });

    await act(async () => {
      fireEvent.press(button);
      await Promise.resolve();
      fireEvent.press(button);
    });

    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });
});

test('a question that another replaces is declined', async () => {
  const answers = [];

  await startAsking(confirm => {
    confirm(createDialog('First')).then(answer => answers.push(answer));
    confirm(createDialog('Second'));
  });

  expect(answers).toEqual([false]);
});
