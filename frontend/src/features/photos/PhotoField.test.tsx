import { newCaseStatement } from "@rainpot/contract/claims";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { renderPart } from "../../../test/render";
import { refusal, replyWith } from "../../../test/replies";
import { Form } from "../../shared/forms/Form";
import { SubmitButton } from "../../shared/forms/SubmitButton";
import { useSchemaForm } from "../../shared/forms/useSchemaForm";
import { PhotoField } from "./PhotoField";

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
}));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: "file:///IMG_1.heic", width: 3024, height: 4032 }],
  }),
}));
jest.mock("expo-image-manipulator", () => ({ SaveFormat: { JPEG: "jpeg" }, ImageManipulator: {} }));

const PHOTO_URL =
  "https://pools.example.org/photos/0b9c7e52-6d0e-4f7a-9a41-3f6f1f0c2d11?signature=s";
const resize = jest.fn();

beforeAll(() => {
  const saveAsync = async ({ format }) => ({ uri: `file:///shrunk.${format}` });
  ImageManipulator.manipulate = () => ({ resize, renderAsync: async () => ({ saveAsync }) });
});

function Evidence({ onSubmit }) {
  const form = useSchemaForm(newCaseStatement, { body: "The receipt", photoUrls: [] });
  return (
    <Form form={form} onSubmit={onSubmit}>
      <PhotoField control={form.control} name="photoUrls" label="Photos" max={2} />
      <SubmitButton label="Send" />
    </Form>
  );
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));

test("with the camera denied, a gallery photo goes up as a shrunk JPEG file", async () => {
  const requests = replyWith({ "POST /uploads": { url: PHOTO_URL } });
  const append = jest.spyOn(FormData.prototype, "append");
  renderPart(<Evidence />);

  await press("Take a photo");
  await screen.findByText(/cannot use the camera/, {}, { timeout: 10_000 });
  await press("Choose from gallery");
  await screen.findByLabelText("Remove photo 1");

  expect(resize).toHaveBeenCalledWith({ height: 2048 });
  expect(requests[0].headers["Content-Type"]).toBe("multipart/form-data");
  expect(append.mock.calls).toEqual([
    ["file", { uri: "file:///shrunk.jpeg", name: "photo.jpg", type: "image/jpeg" }],
  ]);
});

test("a refused upload holds the form back until its retry works", async () => {
  const replies = [refusal(429, "too_many_attempts", "Please wait."), { url: PHOTO_URL }];
  replyWith({ "POST /uploads": () => replies.shift() });
  const onSubmit = jest.fn();
  renderPart(<Evidence onSubmit={onSubmit} />);

  await press("Choose from gallery");
  await screen.findByText("Please wait.");
  await press("Send");
  await screen.findByText(/not uploaded yet/);
  await press("Try again");
  await screen.findByLabelText("Remove photo 1");
  await press("Send");

  await waitFor(() =>
    expect(onSubmit.mock.calls).toEqual([[{ body: "The receipt", photoUrls: [PHOTO_URL] }]]),
  );
});
