// The whole app under renderApp(), worked by names and words as a user would.
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { AppState } from "react-native";
import { PATIENTLY } from "./app";

const buttons = (name) => screen.queryAllByRole(/^(button|tab)$/, { name });

/** Waits, for as long as a busy machine may need, for an assertion to hold. */
export const soon = (assertion) => waitFor(assertion, PATIENTLY);

function wordsIn(node) {
  if (typeof node === "string") return node;
  const { accessibilityLabel, "aria-label": label, placeholder } = node.props;
  return [accessibilityLabel, label, placeholder, ...(node.children ?? []).map(wordsIn)].join(" ");
}

const stateListeners = new Set();
AppState.addEventListener.mockImplementation((_, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
});

const user = {
  async press(name) {
    await soon(() => expect(buttons(name)).toHaveLength(1));
    await act(async () => void fireEvent.press(buttons(name)[0]));
  },
  offers: (name) => buttons(name).length > 0,
  type: async (label, text) =>
    fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENTLY), text),
  see: (text) => screen.findAllByText(text, {}, PATIENTLY),
  seeState: (state) =>
    soon(() =>
      expect(screen.getByTestId("connection-dot")).toHaveAccessibleName(RegExp(`^${state}`)),
    ),
  seeLive: () => user.seeState("live"),
  /** Every word and label, of hidden screens too. */
  readScreen: () => [screen.toJSON()].flat().map(wordsIn).join(" "),
  holdDot: () => fireEvent(screen.getByTestId("connection-dot"), "longPress"),
  tapCorner: async () => fireEvent.press(await screen.findByTestId("kiosk-corner", {}, PATIENTLY)),
  async leaveSurface() {
    user.holdDot();
    await user.press("Leave");
  },
  /** The card of the host with that name. It fails if there is none, or more than one. */
  card(name) {
    const cards = screen
      .getAllByTestId("host-card")
      .filter((card) => within(card).queryByText(name));
    expect(cards).toHaveLength(1);
    return cards[0];
  },
  seeCard: (name, words) =>
    soon(() => expect(user.card(name)).toHaveTextContent(words, { exact: false })),
  pullDown: () =>
    act(async () => screen.getByTestId("host-list").props.refreshControl.props.onRefresh()),
  isSpinning: () => screen.getByTestId("host-list").props.refreshControl.props.refreshing,
  /** Sends the app to the "background", or makes it "active". */
  switchApp(state) {
    AppState.currentState = state;
    return act(async () => [...stateListeners].forEach((listener) => listener(state)));
  },
};
export default user;
