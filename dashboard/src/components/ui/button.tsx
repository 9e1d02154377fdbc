import { clsx } from "clsx";
import { LoaderCircle, type LucideIcon } from "lucide-react";
import type { ComponentProps, ReactNode } from "react";

const VARIANT_CLASSES = {
  primary: "bg-primary text-on-primary hover:bg-primary/90",
  secondary: "border bg-card hover:border-input-border hover:bg-raised",
  ghost: "text-muted hover:bg-raised hover:text-foreground",
  danger: "border border-danger/40 bg-danger/10 text-danger hover:border-danger",
};

const BASE_CLASSES =
  "inline-flex shrink-0 items-center justify-center gap-2 rounded-control font-semibold " +
  "transition-colors active:opacity-75 disabled:opacity-50";

export type ButtonVariant = keyof typeof VARIANT_CLASSES;

interface ButtonProps extends ComponentProps<"button"> {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores clicks. Unlike `disabled`, it keeps the keyboard focus. */
  isPending?: boolean;
}

export function Button({
  variant = "secondary",
  icon: Icon,
  isPending = false,
  className,
  children,
  onClick,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      aria-busy={isPending}
      className={clsx(
        BASE_CLASSES,
        VARIANT_CLASSES[variant],
        "min-h-9 max-w-full px-3.5 pointer-coarse:min-h-11",
        className,
      )}
      onClick={isPending ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {isPending && <LoaderCircle className="size-4 shrink-0 animate-spin" />}
      {!isPending && Icon && <Icon className="size-4 shrink-0" />}
      {children}
    </button>
  );
}

interface IconButtonProps extends ComponentProps<"button"> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ icon: Icon, label, className, ...props }: IconButtonProps): ReactNode {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(
        BASE_CLASSES,
        VARIANT_CLASSES.ghost,
        "size-8 pointer-coarse:size-11",
        className,
      )}
      {...props}
    >
      <Icon className="size-4.5" />
    </button>
  );
}
