import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { useSelector } from "react-redux";
import { renderPart } from "../../test/render";
import { reportCrash } from "../features/crashReports/crashReports";
import { selectDestination } from "../shared/api/session";
import { CrashBoundary } from "./CrashBoundary";

jest.mock("../features/crashReports/crashReports");

function BrokenAwayFromHome() {
  if (useSelector(selectDestination) !== "pools") throw new Error("broken screen");
  return <Text>Home</Text>;
}

test("a crash is reported, and its screen leads back home", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  renderPart(
    <CrashBoundary>
      <BrokenAwayFromHome />
    </CrashBoundary>,
    "jury",
  );
  expect(reportCrash).toHaveBeenCalledWith(new Error("broken screen"));
  expect(screen.queryByText(/broken screen/)).toBeNull();

  fireEvent.press(screen.getByRole("button", { name: "Back to the start" }));
  expect(screen.getByText("Home")).toBeOnTheScreen();
});
