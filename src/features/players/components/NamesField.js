import { TextField } from '../../../components/form/TextField';

/** The input of the form field `namesText`, which parseNameList reads. */
export function NamesField(props) {
  return (
    <TextField
      name="namesText"
      label="Names"
      hint="One per line. You can paste a whole team sheet."
      multiline
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
