import { spawn } from "node:child_process";
import type { FileHandle } from "node:fs/promises";
import { ImportRefusal } from "../imports";

/** The name by which a tool reads the call's `input`. */
export const INPUT_PATH = "-";
/** The name by which a tool writes to the call's `output`. */
export const OUTPUT_PATH = "/dev/fd/3";

interface ToolCall {
  tool: "grib_ls" | "grib_set";
  args: string[];
  /** The operator's file, which a failure names. */
  file: string;
  input?: Buffer;
  output?: FileHandle;
}

/** Returns what the tool printed. It also prints errors when all is well: only its exit counts. */
export function runEcCodes({ tool, args, file, input, output }: ToolCall): Promise<string> {
  return new Promise((resolve, reject) => {
    const refuse = (cause: string): void => reject(new ImportRefusal(`${file}: ${cause}`));
    const child = spawn(tool, args, { stdio: ["pipe", "pipe", "pipe", output?.fd ?? "ignore"] });
    let printed = "";
    let complaints = "";
    child.stdout?.setEncoding("utf8").on("data", (text: string) => (printed += text));
    child.stderr?.setEncoding("utf8").on("data", (text: string) => (complaints += text));
    child.stdin?.on("error", (error) => (complaints = `${error.message}\n${complaints}`));
    child.stdin?.end(input);

    child.on("error", (error) =>
      refuse(
        `reading GRIB needs the ecCodes tools, and ${tool} did not start (${error.message}). ` +
          "Install libeccodes-tools (Debian, Ubuntu) or eccodes (Homebrew).",
      ),
    );
    child.on("close", (exitCode, signal) => {
      const lastComplaint = complaints.trim().split("\n").at(-1) || `exit code ${exitCode}`;
      if (exitCode === 0) resolve(printed);
      else if (signal) refuse(`${tool} was stopped by ${signal} while reading it.`);
      else refuse(`it is unreadable, truncated or not GRIB (${tool}: ${lastComplaint}).`);
    });
  });
}
