import asyncio
import os
import shutil
import subprocess
import sys
from urllib.parse import quote

from dev.settings import SERVER_DIRECTORY
from tests.integration.support.processes import ServerProcess
from tests.integration.support.waiting import TIMEOUT_SECONDS

REDIS_PASSWORD = "redis/password="


class Deployment:
    """The production processes, run from a copy of the server that has no dev/ directory."""

    def __init__(self, directory, settings, get_free_port):
        self._directory = directory
        self._get_free_port = get_free_port
        self._environment = {name.upper(): str(value) for name, value in settings.items()}
        self._environment["PATH"] = os.environ["PATH"]
        self._processes = []
        shutil.copytree(SERVER_DIRECTORY / "app", directory / "app")

        self.redis = self._add_redis()
        self._environment["REDIS_URL"] = self.redis.url
        self.api = self.add_api()
        self.worker = self.add_worker()

    def add_api(self):
        port = self._get_free_port()
        command = [sys.executable, "-m", "uvicorn", "app.main:app", "--port", str(port)]
        command += ["--ws-max-size", "4096"]
        return self._add_process("api", command, "Uvicorn running", f"http://127.0.0.1:{port}")

    def add_worker(self):
        command = [sys.executable, "-m", "arq", "app.worker.WorkerSettings"]
        return self._add_process("worker", command, "redis_version=")

    async def start(self):
        """Start whichever of Redis, the API and the worker is not running."""
        await self.redis.start()
        await asyncio.gather(self.api.start(), self.worker.start())

    def kill(self):
        for process in self._processes:
            process.kill()

    async def run_module(self, *arguments, **environment_overrides):
        """Run `python -m` to completion; return its exit code and output."""
        result = await asyncio.to_thread(
            subprocess.run,
            [sys.executable, "-m", *arguments],
            cwd=self._directory,
            env=self._environment | environment_overrides,
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
            timeout=TIMEOUT_SECONDS,
        )
        return result.returncode, result.stdout.strip()

    def _add_redis(self):
        port = self._get_free_port()
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port)]
        command += ["--requirepass", REDIS_PASSWORD, "--save", ""]
        url = f"redis://:{quote(REDIS_PASSWORD, safe='')}@127.0.0.1:{port}"
        return self._add_process("redis", command, "Ready to accept connections", url)

    def _add_process(self, name, command, ready_message, url=None):
        log_path = self._directory / f"{name}-{len(self._processes)}.log"
        process = ServerProcess(
            command, ready_message, self._directory, self._environment, log_path, url
        )
        self._processes.append(process)
        return process
