import math

from dock_camera.video.packet_buffer import MAX_GROUP_PACKET_COUNT, BufferedPacket, PacketBuffer


def fill_buffer(packet_count, keyframe_interval):
    """Adds one packet a second."""
    buffer = PacketBuffer()
    for index in range(packet_count):
        buffer.add_packet(BufferedPacket(b"", index, index % keyframe_interval == 0, index))
    return buffer


def test_period_starts_at_the_preceding_keyframe():
    packets = fill_buffer(20, keyframe_interval=4).get_packets(start_sec=6, end_sec=9)

    assert [packet.time_sec for packet in packets] == [4, 5, 6, 7, 8, 9]


def test_old_packets_are_dropped():
    assert len(fill_buffer(3600, keyframe_interval=2).get_packets(0, math.inf)) == 32


def test_buffer_is_bounded_without_keyframes():
    buffer = fill_buffer(3 * MAX_GROUP_PACKET_COUNT, keyframe_interval=math.inf)

    assert len(buffer.get_packets(0, math.inf)) <= MAX_GROUP_PACKET_COUNT


def test_start_time_ignores_a_processing_backlog():
    buffer = PacketBuffer()
    buffer.add_packet(BufferedPacket(b"", time_sec=1, is_keyframe=True, arrival_sec=101))
    buffer.add_packet(BufferedPacket(b"", time_sec=2, is_keyframe=False, arrival_sec=107))

    assert buffer.estimate_start_time() == 100
