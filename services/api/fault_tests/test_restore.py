"""Runs the backup and restore commands of docs/operations/deployment.md."""

import shutil
import subprocess

import httpx

from fault_tests.deployment import DATABASE_NAME
from fault_tests.pending_work import assert_work_is_done_once, queue_work
from fault_tests.videos import upload_video

COMPANY = "Café 🎬 مرحبا"
DUMP_OPTIONS = "--single-transaction --hex-blob --no-tablespaces --default-character-set=utf8mb4"


def run_shell(command, directory):
    subprocess.run(command, shell=True, cwd=directory, check=True)


def test_backup_restores_records_videos_sessions_and_pending_work(deployment, device, tmp_path):
    server = f"--no-defaults --host=127.0.0.1 --port={deployment.mysql.port} --user=root"
    media = deployment.media_directory
    asset = upload_video(device)
    video = httpx.get(asset["url"]).raise_for_status().content
    contact = device.post("/contacts", firstName="Zoë", email="zoe@example.com", company=COMPANY)
    for worker in deployment.workers:
        worker.kill()
    work = queue_work(device, contact_count=1)

    run_shell(f"mysqldump {server} {DUMP_OPTIONS} {DATABASE_NAME} > slatebook.sql", tmp_path)
    run_shell(f"tar -cf media.tar -C {media} .", tmp_path)

    for process in [*deployment.application_processes, deployment.redis]:
        process.kill()
    shutil.rmtree(media)

    deployment.run_management_command("create_database", "--drop-existing")
    run_shell(f"mysql {server} {DATABASE_NAME} < slatebook.sql", tmp_path)
    run_shell(f"mkdir -p {media} && tar -xf media.tar -C {media}", tmp_path)
    deployment.run_management_command("migrate")
    deployment.start()

    assert device.post("/auth/refresh", refreshToken=device.tokens["refreshToken"])["accessToken"]
    assert device.get(f"/contacts/{contact['id']}")["company"] == COMPANY
    assert [row["id"] for row in device.get("/contacts", search="zoe")["results"]] == [
        contact["id"]
    ]
    assert httpx.get(device.get(f"/media/{asset['id']}")["url"]).content == video
    assert_work_is_done_once(deployment, device, work)
