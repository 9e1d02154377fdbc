import {
  type Client,
  listClients,
  suggestClients,
} from "@layerworth/core/orders/client-suggestions";
import type { OrderFormValues } from "@layerworth/core/orders/order-form";
import History from "lucide-react-native/icons/history";
import { type ReactElement, useMemo } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@layerworth/core/theme/tokens";

import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { useAllRecords } from "@/store/stores-context";

type OrderForm = UseFormReturn<OrderFormValues>;

/** A chip shows this much of a name. A tap fills in all of it. */
const MAX_CHIP_LENGTH = 28;

function shortenName(name: string): string {
  const characters = Array.from(name);
  if (characters.length <= MAX_CHIP_LENGTH) return name;
  return `${characters.slice(0, MAX_CHIP_LENGTH - 1).join("")}…`;
}

function ClientSuggestions({ form }: { form: OrderForm }): ReactElement | null {
  const { t } = useTranslation();
  const orders = useAllRecords("orders");
  const clients = useMemo(() => listClients(orders), [orders]);
  const [name, contact] = useWatch({
    control: form.control,
    name: ["clientName", "clientContact"],
  });
  // A suggestion stays after its name is typed in full, for as long as it has a contact to add.
  const suggestions = suggestClients(clients, name).filter(
    (client) => client.name !== name.trim() || (contact === "" && client.contact !== ""),
  );
  if (suggestions.length === 0) return null;

  function selectClient(client: Client): void {
    const options = { shouldDirty: true, shouldValidate: true };
    const isContactTyped = contact !== "" && !clients.some((other) => other.contact === contact);
    form.setValue("clientName", client.name, options);
    if (!isContactTyped) form.setValue("clientContact", client.contact, options);
  }

  return (
    <ScrollView
      horizontal
      aria-label={t("orders.form.recentClients")}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((client) => (
        <Button
          key={client.name}
          variant="secondary"
          icon={History}
          label={shortenName(client.name)}
          style={styles.chip}
          onPress={() => selectClient(client)}
        />
      ))}
    </ScrollView>
  );
}

export function ClientFields({ form }: { form: OrderForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name="clientName"
        label={t("orders.form.client")}
        autoFocus={form.formState.defaultValues?.clientName === ""}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ClientSuggestions form={form} />
      <TextField
        control={form.control}
        name="clientContact"
        label={t("orders.form.contact")}
        placeholder={t("orders.form.contactPlaceholder")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the edges of the card around it.
  row: { marginHorizontal: -SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  chip: { paddingHorizontal: SPACING.md },
});
