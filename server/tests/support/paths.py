from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
