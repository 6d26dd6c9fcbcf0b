"""Runs one program inside Pyodide, apart from the runs before it."""

import contextlib
import io
import sys
import tempfile
import types

PROGRAM = "<program>"
monitoring = sys.monitoring
TOOL = monitoring.DEBUGGER_ID
# A loop written on one line starts no new line, so jumps count too.
STEPS = (monitoring.events.LINE, monitoring.events.JUMP)
monitoring.use_tool_id(TOOL, "step limit")


class StepLimit(BaseException):
    pass


def watch(code):
    monitoring.set_local_events(TOOL, code, sum(STEPS))
    for constant in code.co_consts:
        if isinstance(constant, types.CodeType):
            watch(constant)


def run(source, step_limit):
    """Gives what the program prints, or None if it passes the step limit."""
    steps = 0

    # Past the limit every step raises, so a bare except cannot keep a loop alive.
    def count(*_):
        nonlocal steps
        steps += 1
        if steps > step_limit:
            raise StepLimit

    for event in STEPS:
        monitoring.register_callback(TOOL, event, count)

    output = io.StringIO()
    sys.stdin = io.StringIO()
    main = sys.modules["__main__"] = types.ModuleType("__main__")
    with (
        tempfile.TemporaryDirectory() as folder,
        contextlib.chdir(folder),
        contextlib.redirect_stdout(output),
        contextlib.redirect_stderr(io.StringIO()),
    ):
        try:
            code = compile(source, PROGRAM, "exec")
            watch(code)
            exec(code, vars(main))
        except SystemExit:
            pass
        except BaseException as error:
            if output.getvalue()[-1:] not in ("", "\n"):
                output.write("\n")
            output.write(type(error).__name__)
    return None if steps > step_limit else output.getvalue()
