import subprocess
from dataclasses import dataclass
from pathlib import Path

from tests.integration.support.waiting import TIMEOUT_SECONDS, wait_until


@dataclass
class ServerProcess:
    command: list[str]
    ready_message: str
    working_directory: Path
    environment: dict[str, str]
    log_path: Path
    url: str | None = None
    popen: subprocess.Popen | None = None

    def is_running(self):
        return self.popen is not None and self.popen.poll() is None

    def read_log(self):
        """Return the output of every run so far."""
        return self.log_path.read_text() if self.log_path.exists() else ""

    async def start(self):
        """Start the process unless it is running, and wait for `ready_message`."""
        if self.is_running():
            return
        log_offset = len(self.read_log())
        self._spawn()

        def is_ready():
            output = self.read_log()[log_offset:]
            assert self.is_running(), output
            return self.ready_message in output

        await wait_until(is_ready)

    def kill(self):
        if self.is_running():
            self.popen.kill()
            self.popen.wait(TIMEOUT_SECONDS)

    async def terminate(self):
        self.popen.terminate()
        await wait_until(lambda: not self.is_running())

    def _spawn(self):
        with self.log_path.open("a") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                cwd=self.working_directory,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
