import { buildJob, buildMaterialLine } from "@layerworth/core/test/builders";
import { fillField } from "@test/interactions";
import { renderApp } from "@test/render-app";

const mockRenders: string[] = [];

function mockComponent(modulePath: string, name: string, getLabel: (props) => string) {
  const module = jest.requireActual(modulePath);
  const recordRender = (props) => {
    mockRenders.push(getLabel(props));
    return module[name](props);
  };
  return { ...module, [name]: recordRender };
}

// Every input is drawn in a Field, and every section in a Card or a CollapsibleCard.
jest.mock("@/components/form/field", () =>
  mockComponent("@/components/form/field", "Field", (props) => props.label),
);
jest.mock("@/components/ui/card", () =>
  mockComponent("@/components/ui/card", "Card", (props) => props.title),
);
jest.mock("@/components/ui/collapsible-card", () =>
  mockComponent("@/components/ui/collapsible-card", "CollapsibleCard", (props) => props.title),
);

it("renders only its field and the totals on a keystroke, in a job of 16 materials", async () => {
  const materialLines = Array.from({ length: 16 }, () => buildMaterialLine());
  const draft = JSON.stringify({ ...buildJob({ materialLines }), channel: "direct" });
  await renderApp({
    billingScenario: "lifetime",
    prepare: ({ storage }) => storage.setItem("calculatorDraft", draft),
  });
  mockRenders.length = 0;

  await fillField("Weight 7", "12");

  expect(new Set(mockRenders)).toEqual(new Set(["Weight 7", "Breakdown"]));
});
