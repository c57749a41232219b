/** @type {(form: object, name: string) => object} The props that bind a `TextField` to a value. */
export const getFieldProps = (form, name) => ({
  value: form.values[name],
  autoComplete: 'off',
  submitBehavior: 'submit',
  blurOnSubmit: false,
  onChangeText: (text) => form.setValues({ [name]: text }),
  onSubmitEditing: form.submit,
});
