import type { VNode } from 'preact';

interface Props {
  name: string;
  label: string;
  hint?: string;
  fault?: string | false;
  /** Given the attributes that tie the control to its label, hint and fault. */
  children: (control: {
    id: string;
    name: string;
    'aria-invalid': boolean;
    'aria-describedby': string;
  }) => VNode;
}

export function Field({ name, label, hint, fault, children }: Props): VNode {
  const note = `${name}-note`;
  return (
    <div class="field">
      <label class="hint" for={name}>
        {label}
      </label>
      {children({ id: name, name, 'aria-invalid': !!fault, 'aria-describedby': note })}
      {fault ? (
        <p key="fault" id={note} class="fault" role="alert">
          {fault}
        </p>
      ) : (
        <p id={note} class="hint">
          {hint}
        </p>
      )}
    </div>
  );
}
