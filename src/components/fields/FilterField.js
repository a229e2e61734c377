import PickerField from './PickerField';

const EVERYTHING = Object.freeze({});

// Narrows a list to one record's rows. The first choice, named by `all`,
// widens it again, and its value is undefined.
export default function FilterField({
  all,
  value = '',
  onChange,
  query,
  toOption,
  ...picker
}) {
  const items = [EVERYTHING, ...(query.data?.items ?? [])];
  // The way back to everything stays open even when the choices did not load.
  const data = query.data || value ? { items } : undefined;
  return (
    <PickerField
      value={value}
      placeholder={all}
      onChange={picked => onChange(picked || undefined)}
      query={{ ...query, data }}
      toOption={item =>
        item === EVERYTHING ? { value: '', label: all } : toOption(item)
      }
      {...picker}
    />
  );
}
