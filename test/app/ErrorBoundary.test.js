import { render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from '../../src/app/ErrorBoundary';
import { AppText } from '../../src/components/AppText';
import { pressControl } from '../support/renderApp';

function Content({ getText }) {
  return <AppText>{getText()}</AppText>;
}

function renderFailingContent() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getText = jest.fn(() => {
    throw new Error('Render failure');
  });
  render(
    <ErrorBoundary>
      <Content getText={getText} />
    </ErrorBoundary>,
  );
  return getText;
}

test('a render error is explained', () => {
  renderFailingContent();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('Try again renders the content again', async () => {
  renderFailingContent().mockReturnValue('Recovered');

  await pressControl('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
