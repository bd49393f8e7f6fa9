import {useState, type ChangeEvent} from 'react';
import {Icon} from './Icon';

interface Props {
  label: string;
  /** What it throws is shown under the button. */
  onLoad(text: string): void;
}

export function FileButton({label, onLoad}: Props) {
  const [problem, setProblem] = useState<string | null>(null);

  async function load({target}: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    // Otherwise the same file could not be chosen twice running.
    target.value = '';
    if (file) {
      try {
        onLoad(await file.text());
        setProblem(null);
      } catch (error) {
        setProblem(`${file.name}: ${(error as Error).message}`);
      }
    }
  }

  return (
    <>
      <label className="button primary">
        <Icon name="file-upload-outline" />
        {label}
        <input className="cover" type="file" onChange={load} />
      </label>
      {problem && (
        <p className="problem danger" role="alert">
          {problem}
        </p>
      )}
    </>
  );
}
