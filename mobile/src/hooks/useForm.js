import { useRef, useState } from 'react';

/**
 * Holds a form's values and validates them with the zod `schema`. Errors appear after the first
 * `validateValues()`, which returns the parsed values, or scrolls to the first error and returns null.
 */
export function useForm(schema, defaultValues) {
  const [initialValues] = useState(defaultValues);
  const [values, setValues] = useState(defaultValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollRef = useRef(null);
  const fieldOffsetsRef = useRef({});
  const result = schema.safeParse(values);
  const issues = result.error?.issues ?? [];

  function getFieldProps(fieldName) {
    return {
      value: values[fieldName],
      error: isSubmitted ? issues.find(({ path }) => path[0] === fieldName)?.message : undefined,
      onChange: (value) => setValues((current) => ({ ...current, [fieldName]: value })),
      onLayout: ({ nativeEvent }) => {
        fieldOffsetsRef.current[fieldName] = nativeEvent.layout.y;
      },
    };
  }

  function validateValues() {
    setIsSubmitted(true);
    if (!result.success) {
      scrollRef.current?.scrollTo({ y: fieldOffsetsRef.current[issues[0].path[0]] ?? 0 });
      return null;
    }
    return result.data;
  }

  const hasChanges = JSON.stringify(values) !== JSON.stringify(initialValues);
  return { values, hasChanges, scrollRef, getFieldProps, validateValues };
}
