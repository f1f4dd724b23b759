import Field from "./Field";

/** `options` is a list of `[value, words]`, where a value may be of any type. */
export default function Select({ options, value, onChange, ...field }) {
  return (
    <Field {...field}>
      {(ties) => (
        <select
          {...ties}
          value={options.findIndex(([option]) => option === value)}
          onChange={({ target }) => onChange(options[target.value][0])}
        >
          {options.map(([, words], index) => (
            <option key={index} value={index}>
              {words}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}
