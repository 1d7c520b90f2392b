from io import StringIO

from django.core.management import call_command


def run_command(name, *arguments):
    """Runs a management command and returns its standard output."""
    stdout = StringIO()
    call_command(name, *arguments, stdout=stdout)
    return stdout.getvalue().strip()
