/** `options` are [value, label] pairs. `onChange` receives the value with its original type. */
const PanelSelect = ({ label, options, value, onChange }) => (
  <label>
    {label}
    <select value={value} onChange={({ target }) => onChange(options[target.selectedIndex][0])}>
      {options.map(([optionValue, optionLabel]) => (
        <option key={optionValue} value={optionValue}>
          {optionLabel}
        </option>
      ))}
    </select>
  </label>
);

export default PanelSelect;
