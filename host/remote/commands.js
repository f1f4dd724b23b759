import { defaultFolder } from "../folder/identity.js";

const FOLDER = ["[folder]", "the folder of interfaces", defaultFolder()];

export default function addAccountCommands(program) {
  program
    .command("login")
    .description(
      "sign a folder's host in to a relay; the password comes from a prompt or standard input",
    )
    .argument("<url>", "the relay's address")
    .argument(...FOLDER)
    .requiredOption("--user <name>", "the account on that relay")
    .action(async (url, folder, { user }) =>
      (await import("./signIn.js")).logIn(url, folder, user),
    );
  program
    .command("logout")
    .description("sign a folder's host out of its relay, and retire its links")
    .argument(...FOLDER)
    .action(async (folder) => (await import("./signIn.js")).logOut(folder));
}
