import { getMetadataStorage, ValidationTypes } from 'class-validator';

/**
 * Returns a function that applies the rules of one DTO field to a defined value, and returns the
 * first broken rule's message. validateSync looks the rules up again on every call, which takes
 * seconds over 50,000 rows.
 */
export function createFieldValidator(dtoClass, field) {
  const storage = getMetadataStorage();
  const rules = storage
    .getTargetValidationMetadatas(dtoClass)
    .filter(
      ({ type, propertyName }) =>
        type === ValidationTypes.CUSTOM_VALIDATION && propertyName === field,
    )
    .map(({ constraintCls, constraints, message }) => {
      const [{ instance }] = storage.getTargetValidatorConstraints(constraintCls);
      return { message, isValid: (value) => instance.validate(value, { constraints }) };
    });
  return (value) => rules.find(({ isValid }) => !isValid(value))?.message;
}
