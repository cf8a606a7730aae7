import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { renderPart } from "../../../test/render";
import { Input } from "../../shared/ui/Input";
import { MoneyText } from "../../shared/ui/MoneyText";
import { Header } from "./Header";

test("at 200%, a title wraps, an amount shrinks to its line, and a field keeps its lines", () => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
  renderPart(
    <>
      <Header title="Brass band" />
      <MoneyText amount={520_000_000} currency="EUR" />
      <Input label="Story" multiline lines={{ min: 2, max: 4 }} />
    </>,
  );

  expect(screen.getByText("Brass band")).not.toHaveProp("numberOfLines");
  expect(screen.getByText("€5,200,000.00").props).toMatchObject({
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  });
  expect(screen.getByLabelText("Story")).toHaveStyle({ minHeight: 120, maxHeight: 216 });
});
