import { type ReactNode, useRef } from 'react';

import { type PreviewParameters, SEED_NAMES, STAND_IN_MODES } from './preview-parameters';

interface SelectControlProps {
  name: string;
  options: readonly string[];
  defaultValue?: string;
  onChange: (value: string) => void;
}

function SelectControl({ name, options, defaultValue, onChange }: SelectControlProps): ReactNode {
  return (
    <label>
      {name}
      <select defaultValue={defaultValue ?? ''} onChange={(event) => onChange(event.target.value)}>
        <option hidden value="">
          Replace data…
        </option>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface PreviewShellProps {
  initialUrl: string;
  parameters: PreviewParameters;
}

/** Shows the app in a phone-sized frame, beside controls that set its query parameters. */
export function PreviewShell({ initialUrl, parameters }: PreviewShellProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function reloadFrame(name: string, value: string): void {
    frameRef.current?.contentWindow?.location.assign(`/?${name}=${value}`);
  }

  return (
    <div className="shell">
      <iframe ref={frameRef} title="Rosemary" src={initialUrl} />
      <form className="controls">
        <h1>Rosemary preview</h1>
        <SelectControl
          name="seed"
          options={SEED_NAMES}
          onChange={(value) => reloadFrame('seed', value)}
        />
        {Object.entries(STAND_IN_MODES).map(([name, modes]) => (
          <SelectControl
            key={name}
            name={name}
            options={modes}
            defaultValue={parameters[name as keyof typeof STAND_IN_MODES]}
            onChange={(value) => reloadFrame(name, value)}
          />
        ))}
      </form>
    </div>
  );
}
