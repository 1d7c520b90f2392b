import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { findFreePort, startPythonListener } from "./pythonProcesses";

/** Starts a real SMTP server that stores each message as a file. */
export async function startSmtpServer() {
  const port = await findFreePort();
  const address = `127.0.0.1:${port}`;
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "docktally-mail-"));
  const maildir = path.join(temporaryDirectory, "maildir");
  const stopProcess = await startPythonListener(
    [
      "-m",
      "aiosmtpd",
      "--nosetuid",
      "--listen",
      address,
      "--class",
      "aiosmtpd.handlers.Mailbox",
      maildir,
    ],
    port,
  );

  return {
    url: `smtp://${address}`,

    async readMessageTo(recipient) {
      const inbox = path.join(maildir, "new");
      for (const fileName of await readdir(inbox)) {
        const message = await readFile(path.join(inbox, fileName), "utf8");
        if (message.includes(`To: ${recipient}`)) return message;
      }
      throw new Error(`The SMTP server has no message to ${recipient}.`);
    },

    async stop() {
      await stopProcess();
      await rm(temporaryDirectory, { recursive: true });
    },
  };
}
