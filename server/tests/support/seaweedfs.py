from contextlib import contextmanager

from tests.support.processes import find_free_port, run_process


def find_seaweedfs_ports():
    """Returns a port for each port option. A restart on the same data needs the same ports."""
    return {
        f"{component}.{option}": find_free_port()
        for component in ["master", "volume", "filer", "s3"]
        for option in ["port", "port.grpc"]
    }


@contextmanager
def run_seaweedfs(data_directory, ports, environment):
    """Runs an S3 server on loopback that accepts the AWS_* credentials in environment."""
    command = [
        "weed",
        "-logtostderr",
        "server",
        "-s3",
        f"-dir={data_directory}",
        "-ip=127.0.0.1",
        "-ip.bind=127.0.0.1",
        "-master.peers=none",
        "-master.telemetry=false",
        "-master.volumeSizeLimitMB=256",
        "-volume.max=100",
        "-s3.port.iceberg=0",
        *[f"-{option}={port}" for option, port in ports.items()],
    ]
    with run_process(command, ports["s3.port"], cwd=data_directory, env=environment):
        yield
