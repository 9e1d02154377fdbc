import { clsx } from "clsx";
import { ChevronDown } from "lucide-react";
import { type ComponentProps, type ReactNode, useId } from "react";

export const CONTROL_CLASSES =
  "min-h-9 w-full min-w-0 rounded-control border border-input-border bg-background px-3 " +
  "-outline-offset-1! aria-invalid:border-danger aria-invalid:outline-danger " +
  "pointer-coarse:min-h-11 pointer-coarse:text-base";

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  className?: string;
}

interface ControlProps {
  id: string;
  "aria-invalid": boolean;
  "aria-describedby": string;
}

function Field({
  label,
  hint,
  error,
  className,
  renderControl,
}: FieldProps & { renderControl(props: ControlProps): ReactNode }): ReactNode {
  const id = useId();
  const messageId = `${id}-message`;
  return (
    <div className={clsx("min-w-0", className)}>
      <label htmlFor={id} className="mb-1.5 block text-xs font-medium text-muted">
        {label}
      </label>
      {renderControl({ id, "aria-invalid": error !== undefined, "aria-describedby": messageId })}
      <p
        id={messageId}
        aria-live="polite"
        className={clsx("text-xs not-empty:mt-1.5", error ? "text-danger" : "text-muted")}
      >
        {error ?? hint}
      </p>
    </div>
  );
}

type TextFieldProps = FieldProps &
  ComponentProps<"input"> & { unit?: string; inputClassName?: string };

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hint, error, className, unit, inputClassName, ...inputProps } = props;
  return (
    <Field
      {...{ label, hint, error, className }}
      renderControl={(controlProps) => (
        <div className="relative">
          <input
            autoComplete="off"
            className={clsx(CONTROL_CLASSES, "block", inputClassName)}
            style={unit ? { paddingRight: `calc(${unit.length}ch + 1.25rem)` } : undefined}
            {...controlProps}
            {...inputProps}
          />
          {unit && (
            <span className="pointer-events-none absolute inset-y-0 right-3 flex items-center font-mono text-xs text-muted">
              {unit}
            </span>
          )}
        </div>
      )}
    />
  );
}

export function TextAreaField(props: FieldProps & ComponentProps<"textarea">): ReactNode {
  const { label, hint, error, className, ...textAreaProps } = props;
  return (
    <Field
      {...{ label, hint, error, className }}
      renderControl={(controlProps) => (
        <textarea
          className={clsx(CONTROL_CLASSES, "block field-sizing-content max-h-72 min-h-20! py-2")}
          {...controlProps}
          {...textAreaProps}
        />
      )}
    />
  );
}

export interface SelectProps extends ComponentProps<"select"> {
  options: readonly { value: string; label: string }[];
}

export function Select({ options, className, ...props }: SelectProps): ReactNode {
  return (
    <div className={clsx("relative", className)}>
      <select className={clsx(CONTROL_CLASSES, "block appearance-none truncate pr-9")} {...props}>
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown className="pointer-events-none absolute inset-y-0 right-3 my-auto size-4 text-muted" />
    </div>
  );
}

export function SelectField(props: FieldProps & SelectProps): ReactNode {
  const { label, hint, error, className, ...selectProps } = props;
  return (
    <Field
      {...{ label, hint, error, className }}
      renderControl={(controlProps) => <Select {...controlProps} {...selectProps} />}
    />
  );
}
