import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Button } from '../../src/components/Button';
import { OverlayHost } from '../../src/components/overlay/OverlayHost';
import { OverlayProvider } from '../../src/components/overlay/OverlayProvider';
import { useFormSave } from '../../src/hooks/useFormSave';
import { createSecondLookQuestion, useSecondLooks } from '../../src/hooks/useSecondLooks';
import { parseValue } from '../../src/utils/numberParsing';
import { findSecondLooks } from '../../src/utils/secondLooks';
import { pressControl } from '../support/renderApp';

const MILE = { valueType: 'duration', plausibleRange: { min: 220, max: 1500 } };

let savedForms;
let editedNames;

function TimesForm({ texts }) {
  const form = useForm({ defaultValues: texts });
  const askSecondLooks = useSecondLooks();
  const createQuestion = look =>
    createSecondLookQuestion(look, {
      title: look.name,
      onChangeText: text => form.setValue(look.name, text),
      onEdit: () => editedNames.push(look.name),
    });
  const { submitForm } = useFormSave({
    form,
    confirmSave(values) {
      const entries = Object.entries(values).map(([name, text]) => ({
        name,
        definition: MILE,
        ...parseValue(text, MILE),
      }));
      return askSecondLooks(findSecondLooks(entries).map(createQuestion));
    },
    save: values => savedForms.push(values),
    onSaved() {},
  });
  return <Button title="Save" onPress={submitForm} />;
}

async function submitTexts(texts) {
  savedForms = [];
  editedNames = [];
  render(
    <OverlayProvider>
      <OverlayHost>
        <TimesForm texts={texts} />
      </OverlayHost>
    </OverlayProvider>,
  );
  await pressControl('Save');
}

test.each([
  ['630', 'Use 6:30', '6:30'],
  ['630', 'Keep 10:30:00', '630'],
  ['0', 'Leave it blank', ''],
])('%p answered with %p is saved as %p', async (text, buttonName, expectedText) => {
  await submitTexts({ Maya: text });
  await pressControl(buttonName);

  expect(savedForms).toEqual([{ Maya: expectedText }]);
});

test('going back saves nothing and edits the questioned value', async () => {
  await submitTexts({ Maya: '6.30', Theo: '630' });
  await pressControl('Go back and edit');

  expect({ savedForms, editedNames }).toEqual({ savedForms: [], editedNames: ['Theo'] });
});

test('each value gets its own question', async () => {
  await submitTexts({ Maya: '630', Theo: '715' });
  await pressControl('Use 6:30');

  expect(await screen.findByText(/Did you mean 7:15\?$/)).toBeOnTheScreen();
});

test('a run of questions can be kept at once', async () => {
  await submitTexts({ Maya: '30', Theo: '31', Uma: '32' });
  await pressControl('Keep all 3 as typed');

  expect(savedForms).toEqual([{ Maya: '30', Theo: '31', Uma: '32' }]);
});
