from porchlight.cli import cli

cli(prog_name="python -m porchlight")
