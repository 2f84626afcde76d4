import { UpdateUserLimits } from '../../generated/api-limits';
import { TextField } from '../form';

/** The `displayName` field of a form. */
export function NameField(fieldProps) {
  return (
    <TextField
      name="displayName"
      label="Your name"
      hint="A private search hides it until you reveal."
      limits={UpdateUserLimits.displayName}
      autoComplete="name"
      autoCapitalize="words"
      {...fieldProps}
    />
  );
}
