// `npm run manage -- COMMAND`: runs a management command under the development settings.
import { checkPythonPackages, runManageCommand } from "./serverEnvironment.mjs";

checkPythonPackages();
process.exitCode = runManageCommand(process.argv.slice(2));
